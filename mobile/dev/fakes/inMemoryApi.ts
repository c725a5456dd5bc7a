import type { Account, Collection, RecordOf, RecordSet, Schemas } from '@/api/types';
import { COLLECTIONS } from '@/domain/collections';
import type { SocketHandlers, Transport } from '@/services/transport';
import { RECORD_PATHS, type WritableCollection } from '@/sync/writes/writes';

type StoredRecord = RecordOf<Collection>;
/** Returns a `Response`, or a value to send as JSON. */
type RouteHandler = (request: Request) => unknown;

const SYNC_PAGE_SIZE = 5;

export function buildErrorResponse(status: number, code: Schemas['ErrorCode']): Response {
  return Response.json({ code, message: code, parameters: {} }, { status });
}

/**
 * One account's API, at the transport. It stores and versions records, and has none of the
 * server's other rules: a test supplies any derived metric with `setRoute`.
 */
export class InMemoryApi implements Transport {
  readonly baseUrl = 'http://api.test';
  readonly requests: Request[] = [];
  isReachable = true;
  private revision = 1;
  private readonly rowsById = new Map<string, { collection: Collection; record: StoredRecord }>();
  private readonly sockets = new Set<SocketHandlers>();
  private readonly routes = new Map<string, RouteHandler>();

  constructor(public account: Account) {
    this.setRoute('GET /account', () => this.account);
    this.setRoute('PATCH /account', async (request) =>
      this.updateAccount(await readChanges(request)),
    );
    this.setRoute('PATCH /profile', async (request) =>
      this.updateProfile(await readChanges(request)),
    );
    this.setRoute('PUT /account/consent', async (request) =>
      this.updateAccount({ hasAiConsent: (await request.json()).granted }),
    );
    this.setRoute('POST /auth/refresh', () => ({ token: `token-${this.account.id}` }));
    this.setRoute('PUT /devices', () => null);
    this.setRoute('POST /health-samples', () => null);
    this.setRoute('GET /badges', () => []);
    this.setRoute('GET /messages', () => ({ records: groupRows([]), nextCursor: null }));
    this.setRoute('GET /sync', ({ url }) =>
      this.readPage(Number(new URL(url).searchParams.get('cursor'))),
    );
    for (const collection of Object.keys(RECORD_PATHS) as WritableCollection[]) {
      this.addRecordRoutes(collection);
    }
  }

  /** `route` is a method and a path as in the OpenAPI file, such as `PUT /entries/water/{id}`. */
  setRoute(route: string, handler: RouteHandler): void {
    this.routes.set(route, handler);
  }

  /** Stores a record as another device would, unless the stored version is as new. */
  storeRecord<C extends Collection>(collection: C, record: RecordOf<C>): StoredRecord {
    const stored = this.rowsById.get(record.id)?.record;
    if (stored && stored.updatedAt >= record.updatedAt) return stored;
    const row = { collection, record: { ...record, revision: ++this.revision } };
    this.rowsById.set(record.id, row);
    this.publishRevision();
    return row.record;
  }

  listRecords<C extends Collection>(collection: C): RecordOf<C>[] {
    const liveRows = [...this.rowsById.values()].filter(({ record }) => !record.deletedAt);
    return groupRows(liveRows)[collection];
  }

  updateAccount(changes: Partial<Account>): Account {
    this.account = { ...this.account, ...changes, revision: ++this.revision };
    this.publishRevision();
    return this.account;
  }

  fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    this.requests.push(request.clone());
    const path = new URL(request.url).pathname.replace(/[0-9a-f-]{36}/, '{id}');
    const handler = this.routes.get(`${request.method} ${path}`);
    const result = handler ? await handler(request) : buildErrorResponse(404, 'not_found');
    return result instanceof Response ? result : Response.json(result ?? null);
  };

  openEventSocket(_token: string, handlers: SocketHandlers): () => void {
    this.sockets.add(handlers);
    return () => this.sockets.delete(handlers);
  }

  /** Writes each field of `patch` to the targets if they have that field, or else to the profile. */
  private updateProfile(patch: Schemas['ProfilePatch']): Account {
    let { targets, profile } = this.account;
    for (const [field, value] of Object.entries(patch)) {
      if (field in targets) targets = { ...targets, [field]: value };
      else profile = profile && { ...profile, [field]: value };
    }
    return this.updateAccount({ targets, profile });
  }

  private publishRevision(): void {
    if (!this.isReachable) return;
    for (const socket of this.sockets)
      socket.onMessage(JSON.stringify({ revision: this.revision }));
  }

  private addRecordRoutes(collection: WritableCollection): void {
    this.setRoute(`PUT ${RECORD_PATHS[collection]}`, async (request) =>
      this.storeRecord(collection, await request.json()),
    );
    this.setRoute(`DELETE ${RECORD_PATHS[collection]}`, (request) => {
      const url = new URL(request.url);
      const stored = this.rowsById.get(url.pathname.split('/').at(-1) ?? '');
      if (!stored) return buildErrorResponse(404, 'not_found');
      const updatedAt = url.searchParams.get('updatedAt') ?? '';
      return this.storeRecord<Collection>(collection, {
        ...stored.record,
        updatedAt,
        deletedAt: updatedAt,
      });
    });
  }

  private readPage(cursor: number): Schemas['SyncPage'] {
    const rows = [...this.rowsById.values()]
      .filter(({ record }) => record.revision > cursor)
      .sort((first, second) => first.record.revision - second.record.revision);
    const isSnapshot = cursor === 0;
    const lastRow = isSnapshot ? undefined : rows[SYNC_PAGE_SIZE - 1];
    return {
      records: groupRows(lastRow ? rows.slice(0, SYNC_PAGE_SIZE) : rows),
      overwrittenRecords: groupRows([]),
      account: this.account,
      cursor: lastRow?.record.revision ?? this.revision,
      hasMore: lastRow !== undefined,
      isSnapshot,
      omittedCycleYears: [],
    };
  }
}

async function readChanges(request: Request) {
  const patch = await request.json();
  delete patch.updatedAt;
  return patch;
}

function groupRows(rows: { collection: Collection; record: StoredRecord }[]): RecordSet {
  const entries = COLLECTIONS.map((collection) => [
    collection,
    rows.filter((row) => row.collection === collection).map((row) => row.record),
  ]);
  return Object.fromEntries(entries);
}
