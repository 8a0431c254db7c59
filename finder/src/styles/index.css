@import './base.css';
@import './controls.css';
@import './tag.css';
@import './steps.css';
@import './chat.css';
