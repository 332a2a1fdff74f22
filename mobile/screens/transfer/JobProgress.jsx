import { Meter } from '../../components';

/** How far a job has come. `starting` is what it is doing until it has got somewhere. */
const JobProgress = ({ job, label, starting }) => {
    const { done, total } = job?.progress ?? {};
    const share = done ? Math.min(done / total, 1) : undefined;
    const caption = share ? `${Math.floor(share * 100)}% done` : starting;
    return <Meter label={label} caption={caption} share={share} tone="purple" />;
};

export default JobProgress;
