// Writes server/openapi.yaml from the server's code, and src/api/schema.d.ts from that.
// With --check it writes nothing, and fails if either file is stale.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { COMMENT_HEADER, astToString, default: generateTypes } = require('openapi-typescript');

const { exitWithMessage, requireServerPackages } = require('./prerequisites');
const { runManagementCommand } = require('../harness/django');
const { PROJECT_DIRECTORY } = require('../harness/paths');

async function generateApi({ check: isCheck }) {
  requireServerPackages();
  const schema = await runManagementCommand(['spectacular', '--validate', '--fail-on-warn']);
  const contentsByPath = {
    'server/openapi.yaml': schema,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypes(schema)),
  };

  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(PROJECT_DIRECTORY, relativePath);
    if (!isCheck) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, 'utf8') !== content) {
      exitWithMessage(`${relativePath} is stale. Run: npm run generate:api`);
    }
  }
}

generateApi(parseArgs({ options: { check: { type: 'boolean' } } }).values);
