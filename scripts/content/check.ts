import { checkAllContent, checkMatchingFiles } from './checkContent';
import { PROJECT_ROOT } from './files';
import { reportProblems } from './problems';
import { readFontCoverage } from '../fonts/fontCoverage';

const pathFragments = process.argv.slice(2);
const coverage = readFontCoverage();
const problems =
  pathFragments.length > 0
    ? checkMatchingFiles(PROJECT_ROOT, coverage, pathFragments)
    : checkAllContent(PROJECT_ROOT, coverage);

if (problems.length > 0) {
  reportProblems(problems);
} else {
  console.log('No content problems found.');
}
