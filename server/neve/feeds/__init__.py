"""What the polled sources share: HTTP requests, scheduling and status."""
