import type { Step } from './scenario';

const MAX_FRAME_COUNT = 300;

function waitForFrame(): Promise<number> {
  return new Promise(requestAnimationFrame);
}

async function waitForElement(selector: string, namePrefix: string): Promise<HTMLElement> {
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await waitForFrame();
    const element = [...document.querySelectorAll<HTMLElement>(selector)].find(
      (candidate) =>
        candidate.ariaLabel?.startsWith(namePrefix) && !candidate.closest('[aria-hidden="true"]'),
    );
    if (element) return element;
  }
  throw new Error(`No element matches selector=${selector} and namePrefix=${namePrefix}`);
}

function fillInput(input: HTMLElement, text: string): void {
  // React ignores a change that is made through the element's own value setter.
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Drives the app through its accessible controls, so the app needs no hooks for scenarios. */
export async function runSteps(steps: Step[]): Promise<void> {
  for (const step of steps) {
    if ('tap' in step) (await waitForElement('[tabindex]', step.tap)).click();
    else fillInput(await waitForElement('input', step.field), step.text);
  }
  await waitForFrame();
}
