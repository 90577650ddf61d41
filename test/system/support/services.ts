/** Throw-away Redis and S3 servers on loopback. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { findFreePort, startProcess } from './processes';

export async function startRedis() {
  const port = await findFreePort();
  let redis;
  async function launchRedis() {
    redis = startProcess([
      'redis-server',
      '--bind',
      '127.0.0.1',
      '--port',
      `${port}`,
      '--save',
      '',
    ]);
    await redis.waitUntil(output => output.includes('Ready to accept connections'));
  }
  await launchRedis();
  return {
    settings: { REDIS_URL: `redis://127.0.0.1:${port}` },
    start: launchRedis,
    stop: () => redis.kill(),
    /** The connections stay open, but nothing is answered. */
    suspend: () => void redis.kill('SIGSTOP'),
  };
}

export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'halaqa-s3-'));
  const credentials = { accessKeyId: randomUUID(), secretAccessKey: randomUUID() };
  const flags = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'volume.minFreeSpace': 0,
    'filer.localSocket': join(directory, 'filer.sock'),
    s3: true,
    's3.localSocket': join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const component of ['master', 'volume', 'filer', 's3']) {
    flags[`${component}.port`] = await findFreePort();
    flags[`${component}.port.grpc`] = await findFreePort();
  }
  const weed = startProcess(
    ['weed', 'server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    {
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    }
  );

  const endpoint = `http://127.0.0.1:${flags['s3.port']}`;
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const bucket = { Bucket: 'halaqa' };
  await weed.waitUntil(() => client.createBucket(bucket).catch(() => false));
  // A bucket needs only the filer; storing bytes also needs a registered volume server.
  const probe = { ...bucket, Key: 'readiness-probe' };
  await weed.waitUntil(() =>
    client.putObject({ ...probe, Body: Buffer.alloc(2 ** 20) }).catch(() => false)
  );
  await client.deleteObject(probe);
  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: bucket.Bucket,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    listKeys: async () =>
      ((await client.listObjectsV2(bucket)).Contents ?? []).map(({ Key }) => Key),
    async stop() {
      await weed.kill();
      await rm(directory, { recursive: true });
    },
  };
}
