// Nothing in src/ imports dev/, so the tests beside the source take its stand-ins from here.
export { createFakeAds } from '../../dev/ads.fake';
export { createIncomingFile } from '../../dev/file-picker.fake';
export { TEST_MAIL_ACCOUNT } from '../../dev/mail.fake';
export { startImapServer } from '../../dev/node/imap-server';
export { createNodeSocketConnector } from '../../dev/node/mail-socket';
export { openServices } from '../../dev/node/temporary-archive';
export { createTlsCertificate } from '../../dev/node/tls-certificate';
export { buildSampleFiles } from '../../dev/samples/build-sample-files';
export * from '../../dev/test-authority';
export { TEST_KEYS } from '../../dev/test-authority-keys';
