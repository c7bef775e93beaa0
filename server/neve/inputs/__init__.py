"""What the importers and pollers share: size limits, JSON and error context."""
