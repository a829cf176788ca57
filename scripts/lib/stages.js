import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { root } from './prepare.js';

/** The summaries of Vitest and Jest, and of Playwright. */
const summaryLines = /^ *Tests:? +\d.*$|^ {2}\d+ (passed|failed)\b.*$/gm;

/** How many tests a stage passed and failed. A check that has no tests counts as one. */
export function countResults({ ok, output }) {
  const summary = stripVTControlCharacters(output).match(summaryLines)?.join(' ');
  const count = (word) => Number(summary?.match(new RegExp(`(\\d+) ${word}`))?.[1] ?? 0);
  if (!ok) return { passed: count('passed'), failed: Math.max(1, count('failed')) };
  return { passed: summary ? count('passed') : Number(!isSkipped(output)), failed: 0 };
}

const isSkipped = (output) => output.startsWith('Skipped');

async function runStage({ script, args = '', env }) {
  const options = { cwd: root, env: { ...process.env, ...env }, shell: true };
  const child = spawn(`npm run --silent ${script} -- ${args}`, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [status] = await once(child, 'close');
  return { ok: status === 0, output };
}

/**
 * Runs each stage once its `cores` are free and the stage that it comes `after` has ended.
 * Stages that are earlier in the list start first.
 */
export async function schedule(stages, cores, run) {
  const waiting = new Set(stages);
  const running = new Map();
  const needs = (stage) => Math.min(cores, stage.cores ?? 1);
  const freeCores = () => [...running.keys()].reduce((free, stage) => free - needs(stage), cores);
  const isUnfinished = (script) =>
    [...waiting, ...running.keys()].some((stage) => stage.script === script);

  while (waiting.size + running.size > 0) {
    for (const stage of waiting) {
      if (needs(stage) > freeCores() || isUnfinished(stage.after)) continue;
      waiting.delete(stage);
      running.set(
        stage,
        run(stage).then(() => running.delete(stage)),
      );
    }
    await Promise.race(running.values());
  }
}

/** Prints a line as each stage starts and ends, and the whole output of one that fails. */
export async function runStages(stages, cores) {
  const total = { passed: 0, failed: 0 };
  const failedStages = [];
  await schedule(stages, cores, async (stage) => {
    console.log(`start  ${stage.script}`);
    const began = Date.now();
    const { ok, output } = await runStage(stage);
    const { passed, failed } = countResults({ ok, output });
    total.passed += passed;
    total.failed += failed;
    if (!ok) failedStages.push(stage.script);
    if (!ok || isSkipped(output)) console.log(`\n== ${stage.script}\n${output}`);
    const seconds = Math.round((Date.now() - began) / 1000);
    console.log(`${ok ? 'ok    ' : 'FAILED'} ${stage.script} (${passed} ok, ${seconds} s)`);
  });
  if (failedStages.length > 0) console.log(`\nFailed: ${failedStages.join(', ')}`);
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  return failedStages.length === 0;
}
