import './src/platform/phone/main';
