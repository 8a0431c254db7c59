import { uuidFrom } from '@qr-tag/core/uuid';
import { getRandomValues } from 'expo-crypto';

export const newId = (): string => uuidFrom(getRandomValues(new Uint8Array(16)));
