import fc from 'fast-check';

import { FakeApiServer } from '../../../../testing/FakeApiServer';
import { parseOrganisationInput, resolveOrganisation } from './organisationDirectory';

describe('parseOrganisationInput', () => {
  const parseInput = (input: string) => parseOrganisationInput(input, { defaultServerUrl: '' });

  it.each(['RIVERS-7K2M', ' rivers 7k2m ', 'Rivers–7K2M.', 'Your code: RIVERS-7K2M'])(
    'reads %p as a code',
    (input) => {
      expect(parseInput(input)).toEqual({ kind: 'code', code: 'RIVERS7K2M' });
    },
  );

  it.each([
    'meet.agency.example',
    ' Meet.Agency.Example. ',
    'https://meet.agency.example/console/',
    'http://meet.agency.example',
    'Server: meet.agency.example',
    'ana.lima@meet.agency.example',
  ])('reads %p as an HTTPS domain', (input) => {
    expect(parseInput(input)).toEqual({ kind: 'domain', origin: 'https://meet.agency.example' });
  });

  it('returns a plain code or HTTPS origin for any text', () => {
    const property = fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl()), (input) => {
      const query = parseInput(input);
      expect(query.kind === 'code' ? query.code : query.origin).toMatch(
        /^([A-Z0-9]*|https:\/\/[^/@\s]+)$/,
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('resolveOrganisation', () => {
  let server: FakeApiServer;

  function resolveCodeTo(serverUrl: string) {
    server.setRoute('GET /organisations/lookup', {
      body: { code: 'PORTS-1', name: 'Ports', server_url: serverUrl },
    });
    return resolveOrganisation('ports-1', { defaultServerUrl: server.url });
  }

  beforeEach(async () => {
    server = await new FakeApiServer().start();
  });
  afterEach(() => server.stop());

  it('returns the server and host of a code', async () => {
    expect(await resolveCodeTo('https://Ports.example/')).toMatchObject({
      serverUrl: 'https://ports.example',
      host: 'ports.example',
    });
  });

  it('refuses a server without HTTPS', async () => {
    await expect(resolveCodeTo('http://ports.example')).rejects.toMatchObject({
      code: 'server_insecure',
    });
  });

  it('refuses an address that disguises its host', async () => {
    await expect(resolveCodeTo('https://ports.example@other.example')).rejects.toMatchObject({
      code: 'organisation_not_found',
    });
  });

  it('does not fall back to the default server when a domain is not a Conclave server', async () => {
    server.setRoute('GET /.well-known/conclave', { body: '<html>' });
    const config = { defaultServerUrl: server.url, allowInsecureServers: true };

    await expect(resolveOrganisation(server.url, config)).rejects.toMatchObject({
      code: 'organisation_not_found',
    });

    expect(server.getRequests('GET /organisations/lookup')).toEqual([]);
  });
});
