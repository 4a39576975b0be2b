import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { startCommand } from './startCommand.mjs';
import { expo, installPackages } from './tools.mjs';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: process.env.PORT ?? '8081' },
    phone: { type: 'boolean', default: false },
  },
});

installPackages();

const address = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
const phoneSteps = values.phone
  ? `open exp://${address}:${values.port} in Expo Go for SDK 57 (expo.dev/go), on the same Wi-Fi.\n               An iPhone also needs \`npx expo login\` here, with the account that Expo Go uses.`
  : 'run `npm start -- --phone`, which opens this server to your network, then open the address that it prints in Expo Go';

console.log(`\nIn a browser:  http://localhost:${values.port}\nOn a phone:    ${phoneSteps}\n`);

const { args, env } = startCommand(values);
expo(args, env);
