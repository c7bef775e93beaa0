"""What all endpoints of the public API share."""
