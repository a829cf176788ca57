import { makePasskey, registerPasskey } from '../../authenticator';
import { anyone, self, signedIn } from '../callers';

export async function addRows({ members: { employee } }) {
  await registerPasskey(employee, makePasskey());
  return {
    passkey: (await employee.list('/passkeys'))[0].id,
    session: (await employee.list('/sessions'))[0].id,
  };
}

const key = (response) => ({
  credential: {
    id: 'AA',
    rawId: 'AA',
    type: 'public-key',
    response: { clientDataJSON: 'AA', ...response },
  },
});

// prettier-ignore
export function expectations(id) {
  return [
    ['GET /health', anyone],
    ['GET /.well-known/apple-app-site-association', anyone],
    ['GET /.well-known/assetlinks.json', anyone],
    ['POST /auth/otp/request', anyone, { email: 'someone@example.com' }],
    ['POST /auth/otp/verify', anyone, { email: 'someone@example.com', code: '000000' }, 422],
    ['POST /auth/refresh', anyone, { refreshToken: 'made.1.up' }, 401],
    ['POST /auth/sign-out', anyone, { refreshToken: 'made.1.up' }, 401],
    ['POST /auth/passkey/assert/options', anyone],
    ['POST /auth/passkey/assert', anyone, key({ authenticatorData: 'AA', signature: 'AA' }), 422],
    ['POST /auth/passkey/register/options', signedIn],
    ['POST /auth/passkey/register', signedIn, key({ attestationObject: 'AA' }), 422],
    ['GET /passkeys', signedIn],
    ['DELETE /passkeys/{id}', self, { id: id.passkey }],
    ['GET /sessions', signedIn],
    ['DELETE /sessions/{id}', self, { id: id.session }],
    ['GET /account', signedIn],
    ['PATCH /account', signedIn, { name: 'Renamed' }],
    // Those who own an organization are refused by a rule, until they transfer it.
    ['DELETE /account', signedIn, {}, { owner: 422, outsider: 422 }],
  ];
}
