import type { ApiClient } from '../../src/services/api/ApiClient';
import { hasErrorStatus } from '../../src/services/api/ApiError';
import type { Schemas } from '../../src/services/api/apiTypes';
import { createApiClient } from '../../src/services/api/createApiClient';
import type { Backend } from '../stack/backend';
import { runCreateOrganisationCommand } from '../stack/serverProcess';

export const TEST_PASSWORD = 'northfield-demo';

const ORGANISATION_NAME = 'Northfield Heating';

export const STAFF = {
  admin: { displayName: 'Alex Morgan', localPart: 'admin', role: 'admin' },
  office: { displayName: 'Jo Whitaker', localPart: 'office', role: 'office' },
  manager: { displayName: 'Priya Nair', localPart: 'manager', role: 'manager' },
  secondManager: { displayName: 'Marcus Reid', localPart: 'manager2', role: 'manager' },
  field: { displayName: 'Sam Okafor', localPart: 'field', role: 'field' },
  secondField: { displayName: 'Tom Becker', localPart: 'field2', role: 'field' },
} as const;

export type UserKey = keyof typeof STAFF;

export type TestUser = Schemas['User'] & {
  password: string;
  token: string;
  /** Calls the API as this user. */
  api: ApiClient;
};

export interface Organisation {
  /** Every address of the organisation ends in this domain. */
  emailDomain: string;
  users: Record<UserKey, TestUser>;
}

function getEmail(key: UserKey, emailDomain: string): string {
  return `${STAFF[key].localPart}@${emailDomain}`;
}

function toTestUser({ apiUrl }: Backend, { user, token }: Schemas['Session']): TestUser {
  return {
    ...user,
    token,
    password: TEST_PASSWORD,
    api: createApiClient({ serverUrl: apiUrl, getToken: () => token }),
  };
}

async function signIn(backend: Backend, email: string): Promise<TestUser> {
  const api = createApiClient({ serverUrl: backend.apiUrl });
  return toTestUser(
    backend,
    await api.post('/auth/login', { body: { email, password: TEST_PASSWORD } }),
  );
}

async function mapStaff(
  getUser: (key: UserKey) => Promise<TestUser>,
): Promise<Organisation['users']> {
  const keys = Object.keys(STAFF) as UserKey[];
  return Object.fromEntries(await Promise.all(keys.map(async key => [key, await getUser(key)])));
}

/** Creates an organisation with one user for each role, and a second field worker and manager. */
export async function createOrganisation(
  backend: Backend,
  emailDomain: string,
): Promise<Organisation> {
  const adminEmail = getEmail('admin', emailDomain);
  await runCreateOrganisationCommand(backend.environment, ORGANISATION_NAME, {
    displayName: STAFF.admin.displayName,
    email: adminEmail,
    password: TEST_PASSWORD,
  });
  const admin = await signIn(backend, adminEmail);
  await admin.api.put('/organisation', {
    body: {
      name: ORGANISATION_NAME,
      address: 'Unit 4, Canal Mills\nArmley Road\nLeeds LS12 2DZ',
      phone: '0113 496 0184',
      email: `office@${emailDomain}`,
      taxNumber: 'GB 123 4567 89',
      timeZone: 'Europe/London',
      currency: 'GBP',
      locale: 'en-GB',
    },
  });

  async function inviteUser(key: UserKey): Promise<TestUser> {
    const { displayName, role } = STAFF[key];
    const email = getEmail(key, emailDomain);
    const { code } = await admin.api.post('/users', { body: { displayName, role, email } });
    const body = { code, password: TEST_PASSWORD };
    return toTestUser(backend, await admin.api.post('/auth/set-password', { body }));
  }

  return {
    emailDomain,
    users: await mapStaff(async key => (key === 'admin' ? admin : inviteUser(key))),
  };
}

/** Signs the staff in. Resolves with null if there is no organisation in `emailDomain`. */
export async function findOrganisation(
  backend: Backend,
  emailDomain: string,
): Promise<Organisation | null> {
  try {
    return {
      emailDomain,
      users: await mapStaff(key => signIn(backend, getEmail(key, emailDomain))),
    };
  } catch (error) {
    if (hasErrorStatus(error, 401)) {
      return null;
    }
    throw error;
  }
}
