"""What the importers and pollers share: size limits, JSON, text and error context."""
