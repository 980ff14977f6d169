import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { phone } from './src/phone';

// The address is a build setting, which babel.config.js checks and writes in here.
const PhoneApp = () => (
  <App apiUrl={process.env.HIMMA_API_URL} device={phone} />
);

AppRegistry.registerComponent(name, () => PhoneApp);
