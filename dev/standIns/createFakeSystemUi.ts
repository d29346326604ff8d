import type { AppLifecycle } from '../../src/services/AppLifecycle';
import type { BackButton } from '../../src/services/BackButton';
import { createEmitter } from './createEmitter';

/** A page of Android or of another app that covers Kitscope. */
export interface SystemPage {
  title: string;
  detail?: string;
  /** What each button does, by label. Every choice returns to Kitscope. */
  choices: Record<string, () => void>;
}

export type FakeSystemUi = ReturnType<typeof createFakeSystemUi>;

export function createFakeSystemUi() {
  const foregroundChanges = createEmitter<[boolean]>();
  const backListeners: (() => void)[] = [];
  let page: SystemPage | null = null;

  function setPage(nextPage: SystemPage | null): void {
    page = nextPage;
    foregroundChanges.emit(page === null);
  }

  function chooseOption(label: string): void {
    const runChoice = page?.choices[label];
    if (!runChoice) {
      throw new Error(`System page "${page?.title}" has no choice labelled "${label}"`);
    }
    runChoice();
    setPage(null);
  }

  const appLifecycle: AppLifecycle = {
    isForeground: () => page === null,
    subscribe: foregroundChanges.subscribe,
  };

  const backButton: BackButton = {
    subscribe(listener) {
      backListeners.push(listener);
      return () => backListeners.splice(backListeners.indexOf(listener), 1);
    },
  };

  return {
    appLifecycle,
    backButton,
    getPage: () => page,
    openPage: (nextPage: SystemPage) => setPage(nextPage),
    chooseOption,
    leaveApp: () => setPage({ title: 'Home screen', choices: { Back: () => {} } }),
    returnToApp: () => setPage(null),
    /** Reaches only `backButton` listeners; sheets and the navigator handle Back themselves. */
    pressBack: () => backListeners.at(-1)?.(),
  };
}
