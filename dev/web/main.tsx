import { createRoot } from 'react-dom/client';
import { ScenarioApp } from '../ScenarioApp';
import { ScenarioPicker } from '../ScenarioPicker';
import { DEFAULT_SCENARIO_ID } from '../scenarios';
import type { FakePhone } from '../standIns/createFakePhone';
import { applyFontScale } from './applyFontScale';
import './preview.css';

/** A narrower window, such as the frame's own, shows the app alone. */
const MIN_FRAME_WINDOW_WIDTH = 900;

const parameters = new URLSearchParams(location.search);
const scenarioId = parameters.get('scenario') ?? DEFAULT_SCENARIO_ID;

function openScenario(nextScenarioId: string): void {
  parameters.set('scenario', nextScenarioId);
  location.search = parameters.toString();
}

/** Gives the browser console and the end-to-end tests the controls of the stand-ins. */
function exposePhone(phone: FakePhone): void {
  Object.assign(window, { phone });
}

function Preview() {
  if (window.innerWidth < MIN_FRAME_WINDOW_WIDTH) {
    const languageTag = parameters.get('language') ?? undefined;
    return (
      <ScenarioApp scenarioId={scenarioId} languageTag={languageTag} onPhoneCreated={exposePhone} />
    );
  }
  return (
    <div className="preview">
      <nav>
        <ScenarioPicker selectedId={scenarioId} onSelect={openScenario} />
      </nav>
      <main>
        <iframe title="Kitscope" src={location.href} />
      </main>
    </div>
  );
}

applyFontScale(Number(parameters.get('fontScale') ?? 1));
createRoot(document.getElementById('root') as HTMLElement).render(<Preview />);
