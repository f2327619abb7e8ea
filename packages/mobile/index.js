// The phone's entry point: builds its services and hands them to App.
import { AppRegistry } from 'react-native';

import App from './App';
import { name } from './app.json';
import { createPhone } from './src/services/createPhone';

const { services, Sensors } = createPhone();

function Root() {
  return (
    <>
      <Sensors />
      <App services={services} />
    </>
  );
}

AppRegistry.registerComponent(name, () => Root);
