import { createWidget, type Widget } from 'expo-widgets';

import type { WidgetHost } from '@/services/widget-host';

import { DeadlinesWidget } from './deadlines-widget';
import { createIosWidgetEntries, type IosWidgetProps } from './ios-widget-props';

/** Must match the widget's `name` in app.config.js. */
const WIDGET_NAME = 'DeadlinesWidget';

export function createIosWidgetHost(): WidgetHost {
  let widget: Widget<Partial<IosWidgetProps>> | undefined;

  return {
    async publishSnapshot(payload) {
      // createWidget writes the layout to the app group, so it runs here and not during launch.
      widget ??= createWidget(WIDGET_NAME, DeadlinesWidget);
      widget.updateTimeline(createIosWidgetEntries(payload));
    },
  };
}
