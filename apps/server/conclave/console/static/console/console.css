.console-stack {
  display: flex;
  flex-direction: column;
  gap: 1.5rem;
  margin-bottom: 1.5rem;
}

.console-counters,
.console-charts {
  display: grid;
  gap: 1rem;
  grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
}

.console-charts {
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
}

.console-heading {
  font-size: 1rem;
  font-weight: 600;
}

.console-buttons {
  display: flex;
  gap: 0.75rem;
  justify-content: flex-end;
}

.console-confirmation {
  max-width: 36rem;
}

.console-enrolment {
  align-items: center;
  gap: 0.75rem;
  overflow-wrap: anywhere;
}

.console-message {
  overflow-wrap: anywhere;
}

.console-row-buttons {
  display: flex;
  gap: 0.5rem;
}

#result_list .field-created_at {
  white-space: nowrap;
}

.console-counter {
  align-items: center;
  display: flex;
  gap: 1rem;
}

.console-icon.material-symbols-outlined {
  background: var(--color-primary-100);
  border-radius: 0.75rem;
  color: var(--color-primary-600);
  font-size: 1.5rem;
  padding: 0.625rem;
}

.dark .console-icon.material-symbols-outlined {
  background: var(--color-primary-900);
  color: var(--color-primary-400);
}

.console-empty {
  align-items: center;
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  padding: 5rem 2rem;
  text-align: center;
}

/* The app's success colours in place of Tailwind's greens, on switches and status labels. */
:root {
  --color-green-100: #e1f3e7;
  --color-green-400: #6fd394;
  --color-green-500: #1e7f45;
  --color-green-700: #17693a;
}
