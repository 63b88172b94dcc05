import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/App';
import { createBrowserDependencies } from './createBrowserDependencies';
import { loadFonts } from './loadFonts';
import { ScenarioIndex } from './ScenarioIndex';
import { createScenarioDependencies } from './scenarios/createScenarioDependencies';
import { runSteps } from './scenarios/runSteps';
import { SCENARIOS } from './scenarios/scenarios';
import { emulateFontScale } from './stand-ins/emulateFontScale';
import { WidgetScenario } from './WidgetScenario';

const parameters = new URLSearchParams(window.location.search);
const scenarioName = parameters.get('scenario');
const scenario = SCENARIOS[scenarioName ?? ''];
const fontScale = Number(parameters.get('fontScale') ?? 1);
const themeName = parameters.get('theme') === 'light' ? 'warmLight' : 'warmDark';

function createRootElement(): ReactElement {
  const browserDependencies = createBrowserDependencies(fontScale);
  if (scenarioName === null) return <App dependencies={browserDependencies} />;
  if (!scenario) return <ScenarioIndex />;
  const dependencies = createScenarioDependencies(scenario, themeName, browserDependencies);
  const Root = scenario.showsWidgets ? WidgetScenario : App;
  return <Root dependencies={dependencies} />;
}

async function startPreview(): Promise<void> {
  emulateFontScale(fontScale);
  await loadFonts();
  const rootElement = createRootElement();
  registerRootComponent(() => rootElement);
  await runSteps(scenario?.steps ?? []);
  document.body.dataset.ready = 'true';
}

void startPreview();
