// Serves the sample data from the in-memory fake API on PORT, in place of the server. Nothing is kept at exit.
import { buildSampleRecords } from '@/dev/fake-api/sample/records';
import { startFakeApi } from '@/dev/fake-api/server';

void startFakeApi(buildSampleRecords(), Number(process.env.PORT));
