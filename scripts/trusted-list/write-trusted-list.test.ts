import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildCertificate } from '../../test/builders/certificate';
import { buildTrustedListXml } from '../../test/builders/certificate-trusted-list';
import { buildTrustedAuthority, TEST_AUTHORITY } from '../../dev/test-authority';
import { writeTrustedList } from './write-trusted-list';

describe('writeTrustedList', () => {
  const expectedList = { authorities: [buildTrustedAuthority(TEST_AUTHORITY)] };
  let xml: string;
  let directory: string;
  let outputPath: string;
  let server: Server | undefined;

  async function startServer(listener: RequestListener): Promise<URL> {
    const started = createServer(listener);
    server = started;
    await new Promise<void>((resolve) => started.listen(0, '127.0.0.1', resolve));
    return new URL(`http://127.0.0.1:${(started.address() as AddressInfo).port}/TSL-IT.xml`);
  }

  beforeEach(async () => {
    const certificate = await buildCertificate({ subject: TEST_AUTHORITY, isAuthority: true });
    xml = buildTrustedListXml([{ certificate, status: 'granted', since: '2010-01-01T00:00:00Z' }]);
    directory = await mkdtemp(path.join(tmpdir(), 'trusted-list-'));
    outputPath = path.join(directory, 'trusted-list.json');
  });

  afterEach(async () => {
    server?.closeAllConnections();
    server?.close();
    await rm(directory, { recursive: true });
  });

  it('writes a downloaded list and no other file', async () => {
    await writeTrustedList(await startServer((_, response) => response.end(xml)), outputPath);

    expect(JSON.parse(await readFile(outputPath, 'utf8'))).toMatchObject(expectedList);
    expect(await readdir(directory)).toEqual(['trusted-list.json']);
  });

  it('converts a local file into a new directory', async () => {
    const sourcePath = path.join(directory, 'TSL-IT.xml');
    const nestedPath = path.join(directory, 'generated', 'trusted-list.json');
    await writeFile(sourcePath, xml);

    await writeTrustedList(sourcePath, nestedPath);

    expect(JSON.parse(await readFile(nestedPath, 'utf8'))).toMatchObject(expectedList);
  });

  it.each<[string, RequestListener, RegExp]>([
    ['an error status', (_, response) => response.writeHead(503).end(xml), /Cannot download/],
    [
      'a redirect',
      (request, response) =>
        request.url === '/moved'
          ? response.end(xml)
          : response.writeHead(302, { location: '/moved' }).end(),
      /Cannot download/,
    ],
    ['a dropped connection', (request) => request.socket.destroy(), /Cannot download/],
    ['a web page', (_, response) => response.end('<html><body>Down</body></html>'), /root html/],
  ])('keeps the previous list after %s', async (_, listener, message) => {
    await writeFile(outputPath, 'previous');

    await expect(writeTrustedList(await startServer(listener), outputPath)).rejects.toThrow(
      message,
    );

    expect(await readFile(outputPath, 'utf8')).toBe('previous');
  });
});
