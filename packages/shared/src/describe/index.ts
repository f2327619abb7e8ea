// What the rest of the app may use of Describe.
export { DescribeMode } from './DescribeMode';
export type { DescribeView, Description, Thing } from './description';
export { COULD_NOT_DESCRIBE } from './wording/notices';
