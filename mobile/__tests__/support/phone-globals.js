// Jest runs on Node, whose globals would hide what a phone lacks. The socket itself is real.
globalThis.Event = require('react-native/src/private/webapis/dom/events/Event').default;
globalThis.EventTarget = require('react-native/src/private/webapis/dom/events/EventTarget').default;
delete globalThis.MessageEvent;
globalThis.WebSocket = require('ws').WebSocket;

// On a phone, timers end with the app. Here the store's cache timers would keep Jest waiting.
const timers = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => timers[timers.push(startTimer(...args)) - 1];
afterAll(() => timers.forEach(clearTimeout));

// Node shares kept connections among test files, and each file's axios would add its listeners.
afterAll(() => require('node:http').globalAgent.destroy());
