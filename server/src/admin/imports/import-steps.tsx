const STEP_LABELS = ['Enviar', 'Conferir', 'Aplicar'];

export function ImportSteps({ current }: { current: number }) {
  return (
    <ol class="steps" aria-label="Etapas">
      {STEP_LABELS.map((label, index) => (
        <li aria-current={index === current ? 'step' : undefined}>{label}</li>
      ))}
    </ol>
  );
}
