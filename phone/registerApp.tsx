import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import type { Services } from '../src/services/services';
import '../global.css';

export function registerApp(services: Services): void {
  function PhoneApp() {
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => PhoneApp);
}
