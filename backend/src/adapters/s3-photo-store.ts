import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import type { PhotoStore } from '../context';

// Covers the SDK's retries, and ends before the app's 15-second timeout.
const OPERATION_TIMEOUT_MS = 10_000;

interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const createRequestOptions = () => ({ abortSignal: AbortSignal.timeout(OPERATION_TIMEOUT_MS) });

export function createS3PhotoStore({ endpoint, region, bucket, ...credentials }: S3Options): PhotoStore {
  const client = new S3({
    endpoint,
    region,
    credentials,
    // Self-hosted stores have no subdomain per bucket, and many reject the SDK's default checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  return {
    async write(key, content) {
      await client.putObject({ Bucket: bucket, Key: key, Body: content }, createRequestOptions());
    },
    async read(key) {
      try {
        const { Body: body } = await client.getObject({ Bucket: bucket, Key: key }, createRequestOptions());
        return body ? Buffer.from(await body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async delete(key) {
      await client.deleteObject({ Bucket: bucket, Key: key }, createRequestOptions());
    },
  };
}
