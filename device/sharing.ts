import Share from 'react-native-share';

/** Each method opens the share sheet. A cancellation resolves normally. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFiles(urls: string[], mimeType: string): Promise<void>;
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFiles(urls, mimeType) {
    await Share.open({ urls, type: mimeType, failOnCancel: false });
  },
};
