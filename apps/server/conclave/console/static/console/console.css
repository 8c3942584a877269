.console-stack {
  display: flex;
  flex-direction: column;
  gap: 1.5rem;
  margin-bottom: 1.5rem;
}

.console-counters,
.console-charts {
  display: grid;
  gap: 1.5rem;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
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
