export interface WidgetVariant {
  name: string;
  platform: 'ios' | 'android';
  width: number;
  height: number;
  /** What native code passes to the layout, except for `timestamp`. */
  environment: Record<string, unknown>;
}

const IOS_HOME_SCREEN = {
  widgetRenderingMode: 'fullColor',
  showsContainerBackground: true,
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

const IOS_LOCK_SCREEN = {
  widgetFamily: 'accessoryRectangular',
  widgetRenderingMode: 'vibrant',
  showsContainerBackground: false,
};

const IOS_TINTED = { widgetRenderingMode: 'accented', showsContainerBackground: false };
const IOS_SMALL = { ...IOS_HOME_SCREEN, widgetFamily: 'systemSmall' };
const IOS_MEDIUM = { ...IOS_HOME_SCREEN, widgetFamily: 'systemMedium' };

function createIosVariant(
  name: string,
  width: number,
  height: number,
  environment: WidgetVariant['environment'],
): WidgetVariant {
  return { name, platform: 'ios', width, height, environment };
}

function createAndroidVariant(name: string, width: number, height: number): WidgetVariant {
  const environment = { widgetSize: { width, height } };
  return { name, platform: 'android', width, height, environment };
}

/** The iOS sizes are those of a 390 × 844 pt screen. Android sizes depend on the launcher. */
export const WIDGET_VARIANTS = {
  iosSmall: createIosVariant('iOS small', 158, 158, IOS_SMALL),
  iosTinted: createIosVariant('iOS tinted', 158, 158, { ...IOS_SMALL, ...IOS_TINTED }),
  iosMedium: createIosVariant('iOS medium', 338, 158, IOS_MEDIUM),
  iosLockScreen: createIosVariant('iOS lock screen', 160, 72, IOS_LOCK_SCREEN),
  androidMedium: createAndroidVariant('Android medium', 338, 190),
  androidSmall: createAndroidVariant('Android small', 170, 190),
  androidSmallest: createAndroidVariant('Android smallest', 130, 110),
  androidSmallestMedium: createAndroidVariant('Android smallest medium', 260, 130),
};
