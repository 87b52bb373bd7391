import type { MockResult } from '../../domain/session';

const PASSED = { labelKey: 'mockExam.verdict.passed', color: 'success' } as const;
const FAILED = { labelKey: 'mockExam.verdict.failed', color: 'warning' } as const;

export function getVerdict({ passed }: MockResult): typeof PASSED | typeof FAILED {
  return passed ? PASSED : FAILED;
}
