import type { SharePlatform } from '../../src/services/sharing/shareService';

export type SharedMessage = {
  target: 'LINE' | 'WhatsApp' | 'Browser' | 'System share sheet';
  text: string;
};

type SharePlatformOptions = {
  isMessengerInstalled: () => boolean;
  onShare: (message: SharedMessage) => void;
};

/** Stands in for Linking and Share. As on a phone, an https link always opens: in a browser if LINE is absent. */
export const createSharePlatformStandIn = ({
  isMessengerInstalled,
  onShare,
}: SharePlatformOptions): SharePlatform => ({
  linking: {
    canOpenURL: async url => url.startsWith('https:') || isMessengerInstalled(),
    openURL: async url => {
      const text = decodeURIComponent(
        url.slice(url.indexOf('text=') + 'text='.length),
      );
      if (url.startsWith('https:'))
        onShare({ target: isMessengerInstalled() ? 'LINE' : 'Browser', text });
      else if (isMessengerInstalled()) onShare({ target: 'WhatsApp', text });
      else throw new Error(`No application can open ${url}`);
    },
  },
  share: {
    share: async ({ message }) =>
      onShare({ target: 'System share sheet', text: message }),
  },
});
