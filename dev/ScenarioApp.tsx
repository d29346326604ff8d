import { useEffect, useState } from 'react';
import { App } from '../src/App';
import type { Services } from '../src/services/Services';
import { createScenarioPhone } from './scenarios';
import type { FakePhone } from './standIns/createFakePhone';
import { SystemPageOverlay } from './SystemPageOverlay';

interface ScenarioAppProps {
  scenarioId: string;
  languageTag?: string;
  onPhoneCreated?(phone: FakePhone): void;
}

/** The real app on the stand-ins of one scenario. */
export function ScenarioApp({ scenarioId, languageTag, onPhoneCreated }: ScenarioAppProps) {
  const [launch, setLaunch] = useState<{ phone: FakePhone; services: Services }>();
  useEffect(() => {
    void createScenarioPhone(scenarioId, languageTag).then(phone => {
      onPhoneCreated?.(phone);
      setLaunch({ phone, services: phone.createServices() });
    });
  }, [scenarioId, languageTag, onPhoneCreated]);

  return (
    launch && (
      <>
        <App services={launch.services} />
        <SystemPageOverlay systemUi={launch.phone.systemUi} />
      </>
    )
  );
}
