import type {
  AndroidChannel,
  IOSNotificationCategory,
  Notification,
} from '@notifee/react-native';

/** A notification as the user sees and hears it. */
export type RenderedNotification = {
  id: string;
  title: string;
  body: string;
  hasSound: boolean;
  actions: { id: string; title: string }[];
};

const renderHtml = (html = ''): string =>
  html
    .replace(/<[^>]*>?/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');

/** The buttons come from the registered category. */
export const renderIosNotification = (
  { id = '', title = '', body = '', ios }: Notification,
  categories: readonly IOSNotificationCategory[],
): RenderedNotification => ({
  id,
  title,
  body,
  hasSound: ios?.sound !== undefined,
  actions: (
    categories.find(category => category.id === ios?.categoryId)?.actions ?? []
  ).map(action => ({ id: action.id, title: action.title })),
});

/** The text is parsed as HTML, and the sound comes from the channel. */
export const renderAndroidNotification = (
  { id = '', title, body, android }: Notification,
  channels: ReadonlyMap<string, AndroidChannel>,
): RenderedNotification => ({
  id,
  title: renderHtml(title),
  body: renderHtml(body),
  hasSound: channels.get(android?.channelId ?? '')?.sound !== undefined,
  actions: (android?.actions ?? []).map(action => ({
    id: action.pressAction.id,
    title: action.title,
  })),
});
