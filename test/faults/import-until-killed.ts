// A child process that imports a file and kills itself at a given storage operation.
import '@/lib/install-text-decoder';

import { writeArchiveKeys } from '@/services/archive/archive-keys';

import { createNodePlatform } from '../../dev/node/create-node-platform';
import { openIncomingFile } from '../../dev/node/node-files';
import { openServices } from '../../dev/node/temporary-archive';

async function importUntilKilled({ rootDirectory, keys, filePath, operationCount }) {
  const platform = createNodePlatform(rootDirectory);
  await writeArchiveKeys(platform, keys);
  const { importService } = await openServices(platform);

  let remainingCount = operationCount;
  const countOperation = () => {
    remainingCount -= 1;
    if (remainingCount === 0) process.kill(process.pid, 'SIGKILL');
  };
  platform.sqlite.beforeStatement = countOperation;
  const { write } = platform.files.persistent;
  platform.files.persistent.write = async (path, bytes) => {
    await write(path, bytes.subarray(0, bytes.length / 2));
    countOperation();
    await write(path, bytes);
  };
  await importService.importFiles([openIncomingFile(filePath)]);
}

void importUntilKilled(JSON.parse(process.argv[2]));
