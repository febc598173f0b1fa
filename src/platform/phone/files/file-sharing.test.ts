import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import { describeOn } from '../../../../test/support/phone';
import { setUpPhoneFiles } from '../../../../test/support/phone-files';

import { phoneFileSharing } from './file-sharing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const file = { uri: 'file:///mock/cache/temporary/a.pdf', mimeType: 'application/pdf' };

beforeEach(() => jest.clearAllMocks());

describeOn('ios', () => {
  it('shows no share sheet for a file that Quick Look opens', async () => {
    setUpPhoneFiles();

    await phoneFileSharing.viewFile(file);

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('offers the share sheet for a file that Quick Look cannot open', async () => {
    setUpPhoneFiles().nativeFiles.previewFile.mockResolvedValue(false);

    await phoneFileSharing.viewFile(file);

    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: file.mimeType });
  });
});

describeOn('android', () => {
  it('grants the viewer read access to a content URI', async () => {
    await phoneFileSharing.viewFile(file);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mimeType,
      flags: 1,
    });
  });

  it('resolves false when no app opens the type', async () => {
    jest
      .mocked(startActivityAsync)
      .mockRejectedValueOnce(new Error('android.content.ActivityNotFoundException: No Activity'));

    expect(await phoneFileSharing.viewFile(file)).toBe(false);
  });

  it('rejects on any other failure', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('Activity already started'));

    await expect(phoneFileSharing.viewFile(file)).rejects.toThrow('already started');
  });
});
