import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { ScenarioApp } from './ScenarioApp';
import { ScenarioPicker } from './ScenarioPicker';

/** The entry for a phone with stand-ins. Reloading the app returns to the picker. */
function PhoneDevApp() {
  const [scenarioId, setScenarioId] = useState(null);
  return scenarioId ? (
    <ScenarioApp scenarioId={scenarioId} />
  ) : (
    <ScenarioPicker onSelect={setScenarioId} />
  );
}

AppRegistry.registerComponent(name, () => PhoneDevApp);
