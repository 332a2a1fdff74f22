import OpportunityFormScreen from '../../screens/pipeline/OpportunityFormScreen';
import OpportunityScreen from '../../screens/pipeline/OpportunityScreen';

export const pipelineRoutes = {
    Opportunity: OpportunityScreen,
    OpportunityForm: OpportunityFormScreen,
};
