import { BUNDLE_FILE, createBundle, readBundle, writeBundle } from './bundle';
import { PROJECT_ROOT } from './files';
import { reportProblems } from './problems';
import { loadSources } from './sources';

const sources = loadSources(PROJECT_ROOT);
for (const file of sources.missingFiles) console.warn(`${file}: file is missing, skipped`);

if (sources.problems.length > 0) {
  reportProblems(sources.problems);
} else {
  const bundle = createBundle(sources, readBundle(PROJECT_ROOT));
  writeBundle(PROJECT_ROOT, bundle);
  console.log(
    `${BUNDLE_FILE}: contentVersion ${bundle.contentVersion}, ${bundle.questions.length} questions, ${bundle.flashcards.length} flashcards`,
  );
}
