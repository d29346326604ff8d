/** The state `name` of `scenario`, which `steps` reach in order. Each step takes the preview. */
export function createState(name, scenario, ...steps) {
  async function open(preview) {
    for (const runStep of steps) {
      await runStep(preview);
    }
  }
  return { name, scenario, open };
}

export const showTab = name => preview => preview.openTab(name);
export const pressMessage = key => preview => preview.pressText(preview.t(key));
export const waitForMessage = key => preview => preview.waitForText(preview.t(key));
