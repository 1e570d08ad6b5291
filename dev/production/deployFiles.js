const fs = require('node:fs');
const path = require('node:path');

const { TLS_DIRECTORY } = require('./certificate');
const { PROJECT_DIRECTORY } = require('../harness/paths');
const { LOOPBACK_ADDRESS } = require('../harness/ports');

const DEPLOY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'deploy');

// Stands in for the distribution's /etc/nginx/nginx.conf. Paths are relative to nginx's prefix.
const NGINX_MAIN_CONFIG = `
daemon off;
pid nginx.pid;
events { worker_connections 1024; }
http {
  access_log off;
  client_body_temp_path client_body;
  fastcgi_temp_path fastcgi;
  proxy_temp_path proxy;
  scgi_temp_path scgi;
  uwsgi_temp_path uwsgi;
  include site.conf;
}
`;

function readDeployFile(fileName) {
  return fs.readFileSync(path.join(DEPLOY_DIRECTORY, fileName), 'utf8');
}

/** Replaces the addresses and paths of a file in deploy/, and nothing else. */
function substituteLocations(text, { ports, dataDirectory }) {
  const substitutions = {
    '/srv/lotbook': PROJECT_DIRECTORY,
    '/var/lib/lotbook': dataDirectory,
    '/etc/lotbook/tls': TLS_DIRECTORY,
    'listen 80': `listen ${LOOPBACK_ADDRESS}:${ports.redirect}`,
    'listen 443': `listen ${LOOPBACK_ADDRESS}:${ports.nginx}`,
    8000: ports.api,
    8001: ports.live,
  };
  const pattern = new RegExp(Object.keys(substitutions).join('|'), 'g');
  return text.replace(pattern, (location) => substitutions[location]);
}

/** The ExecStart command of deploy/systemd/lotbook-`serviceName`.service. */
function getServiceCommand(serviceName, locations) {
  const unit = readDeployFile(`systemd/lotbook-${serviceName}.service`);
  const [, commandLine] = unit.match(/^ExecStart=(.+)$/m);
  return commandLine.split(' ').map((word) => substituteLocations(word, locations));
}

/** Writes a configuration that includes deploy/nginx.conf, and returns the command that runs it. */
function prepareNginx(locations) {
  const prefixDirectory = path.join(locations.dataDirectory, 'nginx');
  const siteConfig = substituteLocations(readDeployFile('nginx.conf'), locations);
  fs.mkdirSync(prefixDirectory);
  fs.writeFileSync(path.join(prefixDirectory, 'nginx.conf'), NGINX_MAIN_CONFIG);
  fs.writeFileSync(path.join(prefixDirectory, 'site.conf'), siteConfig);
  return ['nginx', '-p', prefixDirectory, '-c', 'nginx.conf', '-e', 'stderr'];
}

module.exports = { DEPLOY_DIRECTORY, getServiceCommand, prepareNginx };
