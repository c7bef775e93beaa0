"""What all pages of the editors' console share."""
