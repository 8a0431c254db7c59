export { failureComplaint as failureText } from './complaints';
