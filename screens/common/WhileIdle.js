import JobProgress from '../../components/app/JobProgress';
import { useActions, useRead } from '../../context/WorkbenchContext';

/** Shows its children, or in their place the progress of the file work that is under way. */
export default function WhileIdle({ children }) {
  const job = useRead((read) => read.session().job);
  const { cancelJob } = useActions();
  return job ? <JobProgress job={job} onCancel={() => cancelJob(job.caseId)} /> : children;
}
