import { ImportQuestion, isQuestionFailure } from './steps/ImportQuestion';
import { PreviewStep } from './steps/PreviewStep';
import { ProgressStep } from './steps/ProgressStep';
import { RejectionStep } from './steps/RejectionStep';
import { ResultStep } from './steps/ResultStep';
import { StartStep } from './steps/StartStep';
import { useDataImport } from './useDataImport';

export function DataImportScreen() {
  const { step, chooseFile, previewFile, importFile, returnToStart } = useDataImport();
  switch (step.name) {
    case 'start':
      return <StartStep onChooseFile={chooseFile} />;
    case 'checking':
      return <ProgressStep fileName={step.fileName} />;
    case 'rejected': {
      const { failure, request } = step;
      return request && isQuestionFailure(failure) ? (
        <ImportQuestion
          failure={failure}
          onAnswer={(answer) =>
            previewFile({ ...request, fields: { ...request.fields, ...answer } })
          }
        />
      ) : (
        <RejectionStep
          fileName={request?.name}
          failure={failure}
          onRetry={request && (() => previewFile(request))}
          onChooseFile={chooseFile}
          onShowSources={returnToStart}
        />
      );
    }
    case 'preview':
      return (
        <PreviewStep
          request={step.request}
          preview={step.preview}
          failure={step.failure}
          onImport={() => importFile(step.request, step.preview)}
          onChooseFile={chooseFile}
        />
      );
    case 'importing':
      return <ProgressStep fileName={step.fileName} progress={step.progress} />;
    case 'done':
      return <ResultStep outcome={step.outcome} onDone={returnToStart} />;
  }
}
