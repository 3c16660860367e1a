export { default as formats } from './formats.json';
