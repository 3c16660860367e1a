// Hermes has neither `Intl.PluralRules` nor `crypto.getRandomValues`.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from '../../../app.json';
import { App } from '../../App';
import { createPhoneServices } from './phone-services';

const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
