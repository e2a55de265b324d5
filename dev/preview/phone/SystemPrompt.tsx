import {usePrompt} from './prompts';

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** A question that the phone, its store or a sign-in provider would ask over the app. */
export const SystemPrompt = () => {
  const {prompt} = usePrompt();
  return (
    prompt && (
      <dialog
        className="system-prompt"
        aria-label={prompt.title}
        ref={showModal}
        onCancel={() => prompt.answer(null)}>
        <h2 tabIndex={-1}>{prompt.title}</h2>
        <p>{prompt.message}</p>
        {prompt.choices.map(choice => (
          <button key={choice} onClick={() => prompt.answer(choice)}>
            {choice}
          </button>
        ))}
        <button onClick={() => prompt.answer(null)}>{prompt.refusal}</button>
      </dialog>
    )
  );
};
