import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import { sign } from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

// Apple's library requires these extensions on the intermediate and on the leaf certificate.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

type KeyPair = { publicKey: string; privateKey: string };
type Identity = KeyPair & { name: string };

export type AppleSigner = { rootCertificate: Buffer; signPayload(payload: object): string };

/** Generates a PEM-encoded P-256 key pair. */
export function generateKeyPair(): KeyPair {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string }[],
): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** Generates a three-certificate chain that signs payloads in the App Store's JWS format. */
export function createAppleSigner(): AppleSigner {
  const root = { name: 'Root', ...generateKeyPair() };
  const intermediate = { name: 'Intermediate', ...generateKeyPair() };
  const leaf = { name: 'Leaf', ...generateKeyPair() };
  const rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_EXTENSION]),
    issueCertificate(intermediate, root, [CA_EXTENSION, INTERMEDIATE_EXTENSION]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload: (payload) =>
      sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { alg: 'ES256', x5c } }),
  };
}
