import type { Messenger } from '../../domain/records/settings';

export type ShareTarget = Messenger | 'system';
export type ShareService = {
  send: (text: string, target: ShareTarget) => Promise<void>;
};

export type SharePlatform = {
  linking: {
    canOpenURL: (url: string) => Promise<boolean>;
    openURL: (url: string) => Promise<unknown>;
  };
  share: { share: (content: { message: string }) => Promise<unknown> };
};

// Without LINE installed, its https link opens a browser with the text in the URL.
// probeUrl carries no user text and resolves only when the app is installed.
const MESSENGER_URLS: Record<
  Messenger,
  { probeUrl: string; shareUrlPrefix: string }
> = {
  line: {
    probeUrl: 'line://nv/chat',
    shareUrlPrefix: 'https://line.me/R/share?text=',
  },
  whatsapp: {
    probeUrl: 'whatsapp://send',
    shareUrlPrefix: 'whatsapp://send?text=',
  },
};

export const createShareService = ({
  linking,
  share,
}: SharePlatform): ShareService => {
  const tryOpenMessenger = async (
    text: string,
    messenger: Messenger,
  ): Promise<boolean> => {
    const { probeUrl, shareUrlPrefix } = MESSENGER_URLS[messenger];
    try {
      if (!(await linking.canOpenURL(probeUrl))) return false;
      await linking.openURL(shareUrlPrefix + encodeURIComponent(text));
      return true;
    } catch {
      // The error message contains the URL, and therefore the user's text.
      return false;
    }
  };

  return {
    send: async (text, target) => {
      if (target !== 'system' && (await tryOpenMessenger(text, target))) return;
      // Not awaited: the promise may never settle on iOS.
      share.share({ message: text }).catch(() => undefined);
    },
  };
};
