// Node reads NODE_EXTRA_CA_CERTS only at start-up, so an npm pre-script runs this file first.

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { BUILD_DIRECTORY } = require('../harness/paths');
const { LOOPBACK_ADDRESS } = require('../harness/ports');

const TLS_DIRECTORY = path.join(BUILD_DIRECTORY, 'tls');

/** Writes a self-signed certificate for the loopback address, and its key, to TLS_DIRECTORY. */
function createCertificate() {
  fs.mkdirSync(TLS_DIRECTORY, { recursive: true });
  const options = [
    ['-x509', '-nodes', '-days', '30'],
    ['-newkey', 'rsa:2048'],
    ['-subj', '/CN=Lotbook test'],
    ['-addext', `subjectAltName=IP:${LOOPBACK_ADDRESS}`],
    ['-keyout', 'key.pem', '-out', 'certificate.pem'],
  ];
  execFileSync('openssl', ['req', ...options.flat()], { cwd: TLS_DIRECTORY, stdio: 'pipe' });
}

if (require.main === module) createCertificate();

module.exports = { TLS_DIRECTORY };
