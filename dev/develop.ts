import { chooseServer } from './chooseServer';
import { run, script } from './script';

script(() => {
  const settings = chooseServer('development');
  run('npx', ['expo', 'start', '--dev-client', ...process.argv.slice(2)], settings);
});
