@import './base.css';
@import './tag.css';
@import './chat.css';
